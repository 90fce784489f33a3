import { ApiProvider } from '@reduxjs/toolkit/query/react';
import { createRoot } from 'react-dom/client';
import { registerFonts } from '../browser/fonts';
import { devApi } from './devApi';
import { Page } from './Page';

registerFonts();

const page = document.getElementById('page');
if (page) {
  createRoot(page).render(
    <ApiProvider api={devApi}>
      <Page />
    </ApiProvider>,
  );
}
