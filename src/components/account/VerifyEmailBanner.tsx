// Owner: account
export function VerifyEmailBanner(): null {
  return null;
}
