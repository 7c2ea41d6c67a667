import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

export default function NotFoundPage(): ReactNode {
  return <Redirect href="/" />;
}
