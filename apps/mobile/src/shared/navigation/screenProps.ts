type RouteParams = ReactNavigation.RootParamList;

/** The props of the screen that is registered under `Name`. */
export interface ScreenProps<Name extends keyof RouteParams> {
  route: { params: RouteParams[Name] };
}
