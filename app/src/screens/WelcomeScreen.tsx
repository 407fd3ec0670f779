import type { ReactNode } from 'react';
import { Introduction } from '../components/welcome/Introduction';
import { PermissionRequest } from '../components/welcome/PermissionRequest';

export function WelcomeScreen(): ReactNode {
  return (
    <>
      <Introduction />
      <PermissionRequest />
    </>
  );
}
