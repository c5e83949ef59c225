import type { ScanCode } from '../../../shared/api/generated/passRules';
import type { Visit } from '../../../shared/api/types';
import { serverApi } from '../../../store/serverApi';

export const passesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getScannedVisit: build.query<Visit, ScanCode>({
      query: ({ kind, token }) => ({ url: `${kind === 'pass' ? 'passes' : 'visits'}/${token}` }),
    }),
    sendPassEmail: build.mutation<null, { visitId: string; email: string }>({
      query: ({ visitId, ...data }) => ({
        method: 'POST',
        url: `visits/${visitId}/pass-email`,
        data,
      }),
    }),
  }),
});

export const { useSendPassEmailMutation } = passesApi;
