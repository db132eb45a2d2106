import { defineText } from '@/text';

export const accountText = defineText({
  ko: {
    logIn: '로그인',
    signUp: '회원가입',
    email: '이메일',
    password: '비밀번호',
    forgot: '비밀번호를 잊으셨나요?',
    unavailable: '지금은 로그인할 수 없습니다. 다시 시도해 주세요.',
  },
  en: {
    logIn: 'Sign in',
    signUp: 'Sign up',
    email: 'Email',
    password: 'Password',
    forgot: 'Forgot your password?',
    unavailable: 'Sign-in unavailable, retry',
  },
});
