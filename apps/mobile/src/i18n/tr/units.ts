import type { Translation } from '../translation';

export const units: Translation['units'] = {
  new: 'Yeni birim',
  empty: {
    title: 'Henüz birim yok',
    message: 'Birim bir şehir, ilçe veya depodur. Personel ve bölgeler birimlere aittir.',
  },
  name: 'Ad',
  parent: 'Üst birim',
  top: 'Üst birim yok',
  timeZone: 'Saat dilimi',
  timeZoneHint: 'Birimde günün ne zaman başladığını belirler. Örnek: Europe/Istanbul.',
  zoneCount: '{{count}} bölge',
  staffCount: '{{count}} kişi',
  create: 'Birimi oluştur',
  saved: 'Birim kaydedildi',
  delete: 'Birimi sil',
  deleteQuestion: '{{name}} silinsin mi?',
  deleteMessage: 'Personel silinmez, birimden çıkarılır. Bu işlem geri alınamaz.',
  deleted: 'Birim silindi',
};
