import { useRouter } from 'expo-router';

import { IdentifierForm } from '@/components/auth/IdentifierForm';
import { LanguageButton } from '@/components/auth/LanguageButton';
import { SignInScaffold } from '@/components/auth/SignInScaffold';

export default function SignInRoute() {
  const router = useRouter();
  return (
    <SignInScaffold>
      <IdentifierForm
        onCodeSent={(identifier) => router.push({ pathname: '/code', params: { identifier } })}
      />
      <LanguageButton />
    </SignInScaffold>
  );
}
