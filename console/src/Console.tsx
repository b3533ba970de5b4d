import { QueryClient } from '@tanstack/react-query';
import { importKindSchema } from '@shelf-audit/core';
import { Admin, CustomRoutes, HttpError, Resource } from 'react-admin';
import { Route } from 'react-router-dom';
import { authProvider } from './api/authProvider';
import { dataProvider } from './api/dataProvider';
import { AuditList } from './pages/audits';
import { MaterialList } from './pages/dataset/MaterialList';
import { worklistPages } from './pages/dataset/worklists';
import { groupPages } from './pages/groups';
import { ImportPage } from './pages/imports/ImportPage';
import { OverviewPage } from './pages/overview/OverviewPage';
import { planogramPages } from './pages/planograms/planograms';
import { BulkPicturesPage } from './pages/skus/BulkPicturesPage';
import { skuPages } from './pages/skus/skus';
import { storePages } from './pages/stores';
import { userPages } from './pages/users';
import { visitPages } from './pages/visits';
import { Frame } from './shell/Frame';
import { SignInPage } from './shell/SignInPage';
import { darkTheme, lightTheme } from './shell/theme';

const isRefusal = (error: Error) =>
  error instanceof HttpError && error.status >= 400 && error.status < 500;

const queryClient = new QueryClient({
  defaultOptions: {
    // A refetch resets an open form, so coming back to the window must not cause one.
    queries: {
      refetchOnWindowFocus: false,
      networkMode: 'always',
      retry: (tries, error) => tries < 1 && !isRefusal(error),
    },
    mutations: { networkMode: 'always' },
  },
});

export const Console = () => (
  <Admin
    disableTelemetry
    requireAuth
    authProvider={authProvider}
    dataProvider={dataProvider}
    queryClient={queryClient}
    layout={Frame}
    loginPage={SignInPage}
    dashboard={OverviewPage}
    lightTheme={lightTheme}
    darkTheme={darkTheme}
  >
    <Resource name="skus" {...skuPages} />
    <Resource name="planograms" {...planogramPages} />
    <Resource name="stores" {...storePages} />
    <Resource name="territories" {...groupPages} />
    <Resource name="distributors" {...groupPages} />
    <Resource name="users" {...userPages} />
    <Resource name="visits" {...visitPages} />
    <Resource name="worklists" {...worklistPages} />
    <Resource name="dataset-captures" list={MaterialList} />
    <Resource name="audits" list={AuditList} />
    <CustomRoutes>
      <Route path="/skus/pictures" element={<BulkPicturesPage />} />
      {importKindSchema.options.map((kind) => (
        <Route
          key={kind}
          path={`/${kind}/import`}
          element={<ImportPage key={kind} kind={kind} />}
        />
      ))}
    </CustomRoutes>
  </Admin>
);
