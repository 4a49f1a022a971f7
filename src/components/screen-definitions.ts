import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

/** Every route of the app. The navigation layer fills this interface from the features' routes. */
export type Routes = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export interface ScreenDefinition<Name extends keyof Routes> {
  component: ComponentType<RouteProps<Name>>;
  /** `form` slides up from the bottom. `sheet` renders a SheetFrame above the previous screen and opens no further route. */
  presentation?: 'form' | 'sheet';
  /** The route does not exist for a lower role. */
  minimumRole?: 'coordinator' | 'manager';
}

export type ScreenDefinitions<FeatureRoutes> = {
  [Name in keyof FeatureRoutes & keyof Routes]: ScreenDefinition<Name>;
};
