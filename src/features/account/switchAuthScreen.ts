import { type Href, router } from 'expo-router';

// Not a parameter of the route, which a browser would keep in its history.
let typedEmail = '';

/** These screens replace one another, so that signing in leads back to where the user came from. */
export function switchAuthScreen(screen: Href, email: string) {
  typedEmail = email;
  router.replace(screen);
}

export function takeTypedEmail() {
  const email = typedEmail;
  typedEmail = '';
  return email;
}
