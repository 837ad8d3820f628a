import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { signInFollowUpSchema } from '../../../../domain/schemas/auth';
import { useDevice } from '../../../shared/device/device';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { Button } from '../../../shared/ui/Button';
import { AuthPage } from '../components/AuthPage';
import { LinkConfirmation } from '../components/LinkConfirmation';
import { serverUrlSchema } from '../serverUrl';

const linkParamsSchema = signInFollowUpSchema.extend({
  token: z.string().min(1),
  server: serverUrlSchema.optional(),
});

export function VerifyLinkScreen({
  route,
}: ScreenProps<'VerifyLink'>): ReactNode {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const { canChangeServer, defaultServerUrl } = useDevice();
  const link = linkParamsSchema.safeParse(route.params).data;
  const serverUrl = (canChangeServer && link?.server) || defaultServerUrl;
  const openHome = (): void => navigation.dispatch(StackActions.popTo('Home'));

  if (!link || !serverUrl) {
    return (
      <AuthPage
        title={t('link.invalidTitle')}
        message={t('link.invalidMessage')}
      >
        <Button label={t('backToSignIn')} onPress={openHome} />
      </AuthPage>
    );
  }
  const openShare = (): void =>
    navigation.dispatch(
      StackActions.popTo('SharedLink', {
        token: link.share,
        ...(canChangeServer && { server: serverUrl }),
      }),
    );
  return (
    <LinkConfirmation
      key={`${serverUrl} ${link.token}`}
      serverUrl={serverUrl}
      token={link.token}
      followUp={signInFollowUpSchema.parse(link)}
      onSignedIn={link.share ? openShare : openHome}
      onCancel={openHome}
    />
  );
}
