import { ExpoRoot } from "expo-router";

// An explicit context lets the Expo project in dev/ load the same routes.
const routeContext = require.context("./app");

export const AppRoot = () => <ExpoRoot context={routeContext} />;
