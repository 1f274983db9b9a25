import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type RouteParameters = {
  SignIn: undefined;
  SignUp: { email: string };
  PasswordReset: { email: string };
  Vault: undefined;
  Search: undefined;
  ProfilePicker: { collectionId: string } | undefined;
  Retake: { packId: string };
  Camera: { packId: string };
  CaptureReview: { packId: string; position: number };
  Sealing: { packId: string };
  PackDetail: { packId: string };
  Gallery: { packId: string; position: number };
  PackLinks: { packId: string };
  NewPackLink: { packId: string };
  Archival: { packId: string };
  Collections: undefined;
  Collection: { collectionId: string };
  CollectionLinks: { collectionId: string };
  Plan: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<RouteParameters, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}
