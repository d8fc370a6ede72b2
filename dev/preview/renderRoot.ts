import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(element: ReactNode): void {
  createRoot(document.getElementById('root') as HTMLElement).render(element);
}
