import analytics from './analytics.json';
import approvals from './approvals.json';
import auditLog from './auditLog.json';
import auth from './auth.json';
import badges from './badges.json';
import common from './common.json';
import departments from './departments.json';
import diagnostics from './diagnostics.json';
import errors from './errors.json';
import frontDesk from './frontDesk.json';
import history from './history.json';
import home from './home.json';
import logExport from './logExport.json';
import memberImport from './memberImport.json';
import members from './members.json';
import messages from './messages.json';
import notifications from './notifications.json';
import organizations from './organizations.json';
import overview from './overview.json';
import passes from './passes.json';
import privacy from './privacy.json';
import profile from './profile.json';
import registration from './registration.json';
import returningVisitors from './returningVisitors.json';
import rollCall from './rollCall.json';
import settings from './settings.json';
import shell from './shell.json';
import subscription from './subscription.json';
import sync from './sync.json';
import visitOptions from './visitOptions.json';
import visits from './visits.json';
import watchlist from './watchlist.json';

/** Machine-translated. */
export const ar = {
  analytics,
  approvals,
  auditLog,
  auth,
  badges,
  common,
  departments,
  diagnostics,
  errors,
  frontDesk,
  history,
  home,
  logExport,
  memberImport,
  members,
  messages,
  notifications,
  organizations,
  overview,
  passes,
  privacy,
  profile,
  registration,
  returningVisitors,
  rollCall,
  settings,
  shell,
  subscription,
  sync,
  visitOptions,
  visits,
  watchlist,
};
