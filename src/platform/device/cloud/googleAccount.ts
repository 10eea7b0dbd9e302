import { createCloudError } from '../../../domain/sync/cloudErrors';

const APP_DATA_SCOPE = 'https://www.googleapis.com/auth/drive.appdata';

/** `CommonStatusCodes.NETWORK_ERROR` and `TIMEOUT`, as the library passes them on. */
const NETWORK_STATUS_CODES = ['7', '15'];

export interface GoogleAccount {
  /** Shows the account chooser. Resolves to false on cancel. */
  signIn(): Promise<boolean>;
  getAccessToken(): Promise<string>;
  /** Discards a token that Drive has refused, so that `getAccessToken` fetches another. */
  discardAccessToken(token: string): Promise<void>;
}

export function createGoogleAccount(webClientId: string): GoogleAccount {
  let accessToken: string | null = null;

  /** The library throws on import when its native module is absent, as it is from the iOS build. */
  async function loadLibrary() {
    const library = await import('@react-native-google-signin/google-signin');
    library.GoogleSignin.configure({ webClientId, scopes: [APP_DATA_SCOPE] });
    return library;
  }

  async function fetchAccessToken(): Promise<string> {
    const { GoogleSignin, isErrorWithCode } = await loadLibrary();
    // Without this check, `getTokens` opens the consent screen over whatever the user is doing.
    const response = await GoogleSignin.signInSilently().catch((error: unknown) => {
      if (!isErrorWithCode(error) || !NETWORK_STATUS_CODES.includes(error.code)) throw error;
      throw createCloudError('unreachable', `Silent sign-in failed with status ${error.code}`, error);
    });
    if (response.type !== 'success' || !response.data.scopes.includes(APP_DATA_SCOPE)) {
      throw createCloudError('signedOut', `No Google account has granted ${APP_DATA_SCOPE}`);
    }
    const tokens = await GoogleSignin.getTokens().catch((error: unknown) => {
      // The native module rejects with one code for every cause.
      const isRefused = error instanceof Error && /recovery|signed in/i.test(error.message);
      throw createCloudError(isRefused ? 'signedOut' : 'unreachable', 'getTokens was rejected', error);
    });
    return tokens.accessToken;
  }

  return {
    async signIn() {
      const { GoogleSignin } = await loadLibrary();
      await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
      // `signIn` skips the chooser while an account is signed in.
      await GoogleSignin.signOut();
      accessToken = null;
      return (await GoogleSignin.signIn()).type === 'success';
    },
    async getAccessToken() {
      accessToken ??= await fetchAccessToken();
      return accessToken;
    },
    async discardAccessToken(token) {
      accessToken = null;
      await (await loadLibrary()).GoogleSignin.clearCachedAccessToken(token);
    },
  };
}
