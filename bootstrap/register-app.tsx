// Hermes has no `crypto.getRandomValues`, which uuid needs.
import "react-native-get-random-values";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ComponentType, Fragment, type ReactNode } from "react";

import { ServicesContext } from "@/shared/services/services-context";
import type { Services } from "@/shared/services/services.types";

const routeContext = require.context("../app", true, /\.tsx$/);

export function registerApp(
  createServices: () => Services,
  Wrapper: ComponentType<{ children: ReactNode }> = Fragment,
): void {
  void SplashScreen.preventAutoHideAsync();
  const services = createServices();

  function App(): ReactNode {
    return (
      <ServicesContext value={services}>
        <Wrapper>
          <ExpoRoot context={routeContext} />
        </Wrapper>
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
