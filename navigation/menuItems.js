import { ROUTES } from './routes';

export const MENU_ITEMS = [{ route: ROUTES.home, icon: 'home', labelKey: 'menu.home' }];
