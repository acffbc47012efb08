import type { Translation } from '../translation';

export const duty: Translation['duty'] = {
  onDuty: 'Mesaide',
  hint: {
    off: 'Konumunuz paylaşılmıyor. Mesaideyken ekip liderleriniz sizi haritada görür.',
    inBackground: 'Ekip liderleriniz, uygulama kapalıyken de konumunuzu görür.',
    whileOpen: 'Ekip liderleriniz, bu sayfa açıkken konumunuzu görür.',
    elsewhere: 'Konumunuz başka bir cihazdan paylaşılıyor.',
    leaving: 'Paylaşım durdu. Son konumunuz bağlantı gelince silinir.',
    needsConnection: 'Mesaiye başlamak için bağlantı gerekir.',
  },
  offer: {
    title: 'Mesai dışındasınız',
    message: 'Mesaideyken ekip liderleriniz konumunuzu görür ve size rota planlayabilir.',
    action: 'Mesaiye başla',
  },
  shareFromHere: 'Bu cihazdan paylaş',
  notStarted: 'Mesai başlatılamadı. Tekrar deneyin.',
  notSharing: 'Konumunuz paylaşılamadı.',
  noPosition: 'Ekip liderleriniz konumunuzu göremiyor. Uygulamanın konum iznini kontrol edin.',
  notification: {
    title: 'Mesaidesiniz',
    body: 'Ekip liderleriniz konumunuzu görüyor. Durdurmak için Profil ekranında mesaiyi bitirin.',
  },
  member: '{{name}}, mesaide',
  memberSeen: '{{name}} · {{ago}}',
};
