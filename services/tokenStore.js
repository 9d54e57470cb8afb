import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

const TOKEN_KEY = 'accessToken';

export const tokenStore = {
  readToken: () => getItemAsync(TOKEN_KEY),
  writeToken: (token) => setItemAsync(TOKEN_KEY, token),
  deleteToken: () => deleteItemAsync(TOKEN_KEY)
};
