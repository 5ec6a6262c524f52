import { useFonts } from "expo-font";
import { DarkTheme, DefaultTheme, type ErrorBoundaryProps, Stack, ThemeProvider } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { PreferencesProvider, usePreferences } from "@/features/preferences/components/PreferencesProvider";
import { RemindersProvider } from "@/features/reminders/components/RemindersProvider";
import { RotationProvider } from "@/features/rotation/components/RotationProvider";
import { SyncProvider } from "@/features/sync/components/SyncProvider";
import { TrackSelectionProvider } from "@/features/tracks/components/TrackSelectionProvider";
import { TracksProvider } from "@/features/tracks/components/TracksProvider";
import { RecoveryScreen } from "@/shared/components/RecoveryScreen";
import { ToastHost } from "@/shared/components/ToastHost";
import { FONT_ASSETS } from "@/shared/constants/fonts";
import { STACK_SCREEN_OPTIONS } from "@/shared/constants/navigation";
import { useDateSettingsRefresh } from "@/shared/hooks/use-date-settings-refresh";
import { useTheme } from "@/shared/hooks/use-theme";

/** Puts the tabs under a screen that a deep link opens. */
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactNode {
  const { colors, colorScheme } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useDateSettingsRefresh();

  // After a font error, the app continues with the system font.
  if (!areFontsLoaded && !fontError) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <StatusBar style="auto" />
      <ThemeProvider value={colorScheme === "dark" ? DarkTheme : DefaultTheme}>
        <AppProviders>
          <RootStack />
        </AppProviders>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

function AppProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <PreferencesProvider>
      <RotationProvider>
        <TracksProvider>
          <TrackSelectionProvider>
            <RemindersProvider>
              <SyncProvider>
                <ToastHost>{children}</ToastHost>
              </SyncProvider>
            </RemindersProvider>
          </TrackSelectionProvider>
        </TracksProvider>
      </RotationProvider>
    </PreferencesProvider>
  );
}

function RootStack(): ReactNode {
  const { onboardingDone } = usePreferences();
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  // A route that is missing from this list is reachable before onboarding.
  return (
    <Stack screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Protected guard={onboardingDone}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="placement/new"
          options={{ presentation: "transparentModal", animation: "fade" }}
        />
        <Stack.Screen name="placement/[id]" />
        <Stack.Screen name="areas/[trackId]" />
        <Stack.Screen name="import" />
        <Stack.Screen name="+not-found" />
      </Stack.Protected>
      <Stack.Protected guard={!onboardingDone}>
        <Stack.Screen name="onboarding/index" />
      </Stack.Protected>
    </Stack>
  );
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <RecoveryScreen
      title="Something went wrong"
      message="Fallow couldn't show this screen. Everything you've saved is still in your journal."
      onRetry={retry}
    />
  );
}
