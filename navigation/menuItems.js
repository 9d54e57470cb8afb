import { ROUTES } from './routes';

export const MENU_ITEMS = [
  { route: ROUTES.home, icon: 'home', labelKey: 'menu.home' },
  { route: ROUTES.history, icon: 'clock', labelKey: 'history.title' },
  { route: ROUTES.activity, icon: 'list', labelKey: 'activity.title' },
  { route: ROUTES.store, icon: 'shopping-bag', labelKey: 'store.title' },
  { route: ROUTES.settings, icon: 'settings', labelKey: 'settings.title' }
];
