import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { ArchivalScreen } from '../features/archival/archival-screen';
import { PasswordResetScreen } from '../features/auth/password-reset-screen';
import { SignInScreen } from '../features/auth/sign-in-screen';
import { SignUpScreen } from '../features/auth/sign-up-screen';
import { CameraScreen } from '../features/camera/camera-screen';
import { CaptureReviewScreen } from '../features/camera/capture-review-screen';
import { CollectionScreen } from '../features/collections/collection-screen';
import { CollectionsScreen } from '../features/collections/collections-screen';
import { CollectionLinksScreen } from '../features/links/collection-links-screen';
import { NewPackLinkScreen } from '../features/links/new-pack-link-screen';
import { PackLinksScreen } from '../features/links/pack-links-screen';
import { GalleryScreen } from '../features/pack-detail/gallery-screen';
import { PackDetailScreen } from '../features/pack-detail/pack-detail-screen';
import { PlanScreen } from '../features/plan/plan-screen';
import { ProfilePickerScreen } from '../features/profile-picker/profile-picker-screen';
import { RetakeScreen } from '../features/profile-picker/retake-screen';
import { SealingScreen } from '../features/sealing/sealing-screen';
import { LaunchScreen } from '../features/session/launch-screen';
import { StartFailureScreen } from '../features/session/start-failure-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { SearchScreen } from '../features/vault/search-screen';
import { VaultScreen } from '../features/vault/vault-screen';
import { UserServicesContext, useServices } from '../services-context';
import { IsDarkContext, useColors } from '../ui/theme';
import type { RouteParameters } from './routes';

const Stack = createNativeStackNavigator<RouteParameters>();

export const RootNavigator = observer(function RootNavigator(): ReactNode {
  const { session } = useServices();
  const { background } = useColors();
  if (session.status === 'starting') return <LaunchScreen />;
  if (session.status === 'start_failed') return <StartFailureScreen />;

  return (
    <UserServicesContext key={session.current?.user.id} value={session.current}>
      <NavigationContainer theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {session.current && (
            <>
              <Stack.Screen name="Vault" component={VaultScreen} />
              <Stack.Screen name="Search" component={SearchScreen} options={{ animation: 'fade' }} />
              <Stack.Screen name="ProfilePicker" component={ProfilePickerScreen} />
              <Stack.Screen name="Retake" component={RetakeScreen} />
              <Stack.Screen name="Sealing" component={SealingScreen} />
              <Stack.Screen name="PackDetail" component={PackDetailScreen} />
              <Stack.Screen name="PackLinks" component={PackLinksScreen} />
              <Stack.Screen name="NewPackLink" component={NewPackLinkScreen} />
              <Stack.Screen name="Archival" component={ArchivalScreen} />
              <Stack.Screen name="Collections" component={CollectionsScreen} />
              <Stack.Screen
                name="Collection"
                component={CollectionScreen}
                getId={({ params }) => params.collectionId}
              />
              <Stack.Screen name="CollectionLinks" component={CollectionLinksScreen} />
              <Stack.Screen name="Plan" component={PlanScreen} />
              <Stack.Screen name="Settings" component={SettingsScreen} />
              <Stack.Group screenLayout={renderDarkLayout}>
                <Stack.Screen name="Camera" component={CameraScreen} />
                <Stack.Screen name="CaptureReview" component={CaptureReviewScreen} />
                <Stack.Screen name="Gallery" component={GalleryScreen} />
              </Stack.Group>
            </>
          )}
          {/* After the session expires these open above the user's screens, and a sign-in removes them. */}
          {(!session.current || session.isExpired) && (
            <>
              <Stack.Screen name="SignIn" component={SignInScreen} />
              <Stack.Screen name="SignUp" component={SignUpScreen} />
              <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
            </>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </UserServicesContext>
  );
});

function renderDarkLayout({ children }: { children: ReactNode }): ReactElement {
  return <IsDarkContext value>{children}</IsDarkContext>;
}
