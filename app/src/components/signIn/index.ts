export { SignInScreen } from './SignInScreen';
export { VerifyCodeScreen } from './VerifyCodeScreen';
