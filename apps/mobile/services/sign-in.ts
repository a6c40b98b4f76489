export interface SignInProvider {
  name: string;
  /** Takes the owner through the provider's page. Null when they cancel. */
  requestIdToken(): Promise<string | null>;
}
