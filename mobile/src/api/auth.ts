import type { Api } from './client';
import type { LoginRequest, SignInLinkRequest, SignInResponse } from './schema';

export function signInWithPassword(api: Api, body: LoginRequest): Promise<SignInResponse> {
  return api.sendRequest((client) => client.POST('/auth/login', { body }));
}

export function signInWithMagicToken(api: Api, token: string): Promise<SignInResponse> {
  return api.sendRequest((client) => client.POST('/auth/magic', { body: { token } }));
}

export function switchDivision(api: Api, memberId: string): Promise<SignInResponse> {
  return api.sendRequest((client) => client.POST('/auth/switch-division', { body: { memberId } }));
}

export async function requestSignInLink(api: Api, body: SignInLinkRequest): Promise<void> {
  await api.sendRequest((client) => client.POST('/auth/sign-in-link', { body }));
}

export async function deactivateAccount(api: Api, erasePersonalData: boolean): Promise<void> {
  await api.sendRequest((client) =>
    client.POST('/auth/deactivate', { body: { erasePersonalData } }),
  );
}
