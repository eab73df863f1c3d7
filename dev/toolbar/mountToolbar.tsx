import { createRoot } from 'react-dom/client';

import { Toolbar } from './Toolbar';

/** Renders the toolbar in a React root of its own, beside the app. */
export function mountToolbar(): void {
  createRoot(document.body.appendChild(document.createElement('aside'))).render(<Toolbar />);
}
