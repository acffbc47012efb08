import type { Translation } from '../translation';

export const queue: Translation['queue'] = {
  offline: 'Çevrimdışı – son güncelleme {{time}}',
  unsentCount: '{{count}} işlem bekliyor',
  attentionCount: '{{count}} işlemde sorun var',
  sending: 'İşlemleriniz gönderiliyor',
  refused: 'Bazı işlemler kabul edilmedi',

  unsent: 'Gönderilmeyi bekleyenler',
  needsAttention: 'Sorunlu işlemler',
  offlineHint: 'İşlemleriniz bu cihazda kayıtlı. Bağlantı gelir gelmez sırayla gönderilir.',
  empty: {
    title: 'Her şey gönderildi',
    message: 'Bağlantı yokken yaptığınız işlemler, sunucuya ulaşana kadar burada bekler.',
  },
  unknownVehicle: 'Bölgelerinizin dışında bir araç',
  doneAgo: '{{what}} · {{ago}}',
  tries: '{{count}} kez denendi',
  wasSetAside: 'Bu işlemi beklemeye aldınız, bu yüzden gönderilmiyor.',
  sendNow: 'Şimdi gönder',
  setAside: 'Beklet',
  resend: 'Tekrar gönder',
  dismiss: 'Sil',
  confirmDismiss: {
    title: 'Bu işlem silinsin mi?',
    message: 'Varsa fotoğraflarıyla birlikte bu cihazdan silinir ve gönderilmez.',
  },
  work: {
    status: 'Durum: {{status}}',
    report: 'Arıza: {{category}}',
    itemDone: 'Paketteki iş tamamlandı',
    itemSkipped: 'Paketteki iş atlandı',
    task: {
      accepted: 'Görev üstlenildi',
      in_progress: 'Göreve başlandı',
      done: 'Görev tamamlandı',
    },
  },
};
