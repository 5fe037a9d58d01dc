export function addAppleSignIn(): void {}
