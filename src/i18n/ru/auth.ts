import type { RussianSection } from '../translation';

export const auth: RussianSection<'auth'> = {
  email: 'Эл. почта',
  password: 'Пароль',
  signIn: 'Войти',
};
