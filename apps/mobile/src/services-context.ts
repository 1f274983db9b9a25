import { createContext, use } from 'react';
import type { Services } from './create-services';
import type { UserServices } from './features/session/user-services';

export const ServicesContext = createContext<Services | null>(null);
export const UserServicesContext = createContext<UserServices | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}

export function useUserServices(): UserServices {
  const userServices = use(UserServicesContext);
  if (!userServices) throw new Error('useUserServices was called while no user is signed in');
  return userServices;
}
