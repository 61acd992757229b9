export const accounts = { signIn: 'Sign in', email: 'Email', password: 'Password' };

export const accountsErrors = {
  emailTaken: 'This email already has an account.',
  wrongCredentials: 'The email or the password is not right.',
};
