import { openSettings } from 'expo-linking';

export const systemSettings = { open: () => openSettings() };
