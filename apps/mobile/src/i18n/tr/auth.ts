import type { Translation } from '../translation';

export const auth: Translation['auth'] = {
  tagline: 'Her scooter ve bisiklet sabaha hazır.',
  unavailable: 'Şu an giriş yapılamıyor, tekrar deneyin',
  email: 'İş e-postası',
  signIn: {
    title: 'Vardiyanıza başlayın',
    message: 'Yalnızca saha personeli içindir.',
    action: 'Geçiş anahtarıyla giriş yap',
  },
  enrol: {
    title: 'Geçiş anahtarı ayarla',
    message:
      'Yeni mi başladınız, telefonunuz mu değişti? Size e-postayla bir kod göndeririz. Sonrasında yüzünüz, parmak iziniz veya ekran kilidinizle giriş yaparsınız.',
    sendCode: 'E-postama kod gönder',
    codeTitle: 'E-postanıza bakın',
    codeMessage: '{{email}} adresine bir kod gönderdik. Kod {{minutes}} dakika geçerli.',
    code: 'Kod',
    action: 'Geçiş anahtarı oluştur',
    sendAgain: 'Yeni kod gönder',
    sentAgain: 'Yeni kod yolda',
    back: 'Girişe dön',
  },
};
