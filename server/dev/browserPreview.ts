// Lets the app's browser preview, which has another origin, call the API and load media.
import cors from 'cors';
import express, { type Express } from 'express';
import onHeaders from 'on-headers';

export function allowBrowserPreview(app: Express): Express {
  const previewApp = express();
  previewApp.use(cors());
  previewApp.use((_request, response, next) => {
    // Runs just before the headers are sent, so it overrides helmet's `same-origin`.
    onHeaders(response, () => {
      response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    });
    next();
  });
  previewApp.use(app);
  return previewApp;
}
