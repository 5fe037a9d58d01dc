export default function SignInFlow(): null {
  return null;
}
