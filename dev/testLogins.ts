export interface TestLogin {
  email: string;
  password: string;
  teamId: number;
  /** The password endpoint responds with 406, so only the sign-in page accepts this login. */
  requiresCaptcha: boolean;
}

export const TEST_LOGINS = {
  password: { email: 'rafa@example.com', password: 'tigres123', teamId: 1, requiresCaptcha: false },
  secondAccount: {
    email: 'bia@example.com',
    password: 'resenha123',
    teamId: 2,
    requiresCaptcha: false,
  },
  captcha: { email: 'dudu@example.com', password: 'captcha123', teamId: 3, requiresCaptcha: true },
} satisfies Record<string, TestLogin>;
