import type { Translation } from '../translation';

export const profile: Translation['profile'] = {
  role: 'Rol',
  units: 'Birimler',
  allUnits: 'Tüm birimler',
  noUnits: 'Henüz yok. Bir yöneticiden sizi bir birime eklemesini isteyin.',
  unitCount: '{{count}} birim',
  language: { title: 'Dil', device: 'Otomatik' },
  passkeys: {
    title: 'Geçiş anahtarları',
    unnamed: 'Geçiş anahtarı',
    none: 'Geçiş anahtarınız yok. Bu cihazda kodsuz giriş yapmak için bir tane ekleyin.',
    addedOn: 'Eklenme: {{date}}',
    lastUsed: 'son kullanım {{ago}}',
    add: 'Ekle',
    added: 'Geçiş anahtarı eklendi',
    remove: 'Kaldır: {{name}}',
    removeQuestion: 'Bu geçiş anahtarı kaldırılsın mı?',
    removeMessage:
      '{{name}} artık çalışmaz ve onunla giriş yapmış diğer cihazlarda oturum kapanır.',
    removeLastMessage:
      'Başka geçiş anahtarınız yok. Yeniden giriş için e-postayla kod almanız gerekir.',
  },
  signOut: {
    action: 'Çıkış yap',
    question: 'Çıkış yapılsın mı?',
    message: 'Mesainiz biter ve filo verileri bu cihazdan silinir.',
    unsent: '{{count}} işlem gönderilmedi. Siz yeniden giriş yapana kadar bu cihazda bekler.',
    onlyHere: 'Çıkış yapıldı. Bağlantı gelince sunucuya iletilir',
  },
};
