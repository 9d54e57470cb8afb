export const ROLES = ['homeowner', 'designer', 'dealer', 'pro'];
export const UNSET_ROLE = 'unset';

export const LEGAL_PAGES = ['terms', 'privacy'];

export const DELETION_KEYWORD = 'DELETE';
