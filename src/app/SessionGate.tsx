import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import DatabaseRecoveryScreen from '../features/auth/screens/DatabaseRecoveryScreen';
import DisplayNameScreen from '../features/auth/screens/DisplayNameScreen';
import SignInScreen from '../features/auth/screens/SignInScreen';
import ChooseOrganizationScreen from '../features/organizations/screens/ChooseOrganizationScreen';
import ToastProvider from '../shared/components/ToastProvider';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { restorePreferences } from '../store/preferencesThunks';
import { restoreSession } from '../store/session/openSession';
import { databaseOpenFailed } from '../store/session/sessionSlice';
import LanguageProvider from './LanguageProvider';
import RootNavigator from './navigation/RootNavigator';
import WorkspaceProvider from './WorkspaceProvider';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

function SessionStep() {
  const { status, profile, orgId } = useAppSelector((state) => state.session);
  if (status === 'database_unreadable') return <DatabaseRecoveryScreen />;
  if (!profile) return <SignInScreen />;
  if (profile.displayName === null) return <DisplayNameScreen />;
  if (orgId === null) return <ChooseOrganizationScreen />;
  // The key discards every screen's state, and any toast, when the organization changes.
  return (
    <WorkspaceProvider key={orgId} profile={profile}>
      <ToastProvider>
        <RootNavigator />
      </ToastProvider>
    </WorkspaceProvider>
  );
}

/** Keeps the splash until the session is restored, then shows the step that the user is at. */
export default function SessionGate() {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.session.status);
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = status !== 'restoring' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    // The error boundary remounts this component while the session stays open.
    if (status !== 'restoring') return;
    dispatch(restorePreferences())
      .then(() => dispatch(restoreSession()))
      .catch(() => dispatch(databaseOpenFailed()));
  }, [dispatch, status]);

  useEffect(() => {
    if (isReady) void hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <LanguageProvider>
      <SessionStep />
    </LanguageProvider>
  );
}
