import type { Translation } from '../translation';

export const scan: Translation['scan'] = {
  mode: { label: 'Okutma modu', single: 'Tekli', bulk: 'Toplu' },
  aim: 'Kamerayı QR koda tutun',
  torchOn: 'Feneri aç',
  torchOff: 'Feneri kapat',
  typed: {
    open: 'Kodu yaz',
    label: 'Araç kodu',
    hint: 'QR kodun yanında yazar.',
    submit: 'Bu kodu kullan',
  },
  camera: {
    denied: 'Kamera izni kapalı',
    scan: 'QR kod okutmak için kamera gerekir.',
    photo: 'Arıza kaydı için kamerayla fotoğraf çekmek gerekir.',
    allowOnPhone: 'Telefonunuzun ayarlarından izin verin.',
    allowInBrowser: 'Adres çubuğunun yanındaki site ayarlarından izin verin.',
    broken: 'Kamera açılmadı',
    brokenHint: 'Kamerayı kullanan diğer uygulamaları kapatın veya kodu yazın.',
  },
  list: {
    label: 'Okutulan araçlar',
    count: '{{count}} araç',
    running: '{{total}} okutuldu · {{code}}',
    more: 'Okutmaya dön',
    empty: 'Art arda okutun',
    emptyHint: 'Her araç kısa bir titreşimle listeye eklenir. Sonra hepsi için bir komut seçin.',
    duplicate: '{{code}} zaten listede',
    remove: 'Çıkar: {{code}}',
    clearTitle: 'Liste temizlensin mi?',
    clearMessage: 'Araçlarda hiçbir şey değişmez.',
  },
  bar: { addToBatch: 'Pakete ekle', markCollected: 'Toplandı işaretle' },
  queue: {
    offer:
      'Bunu her araç için durum değişikliği olarak kaydedebilirsiniz. Bağlantı gelince gönderilir.',
    accept: 'Sıraya al',
  },
  command: {
    lock: 'Kilitle',
    unlock: 'Kilidi aç',
    alarm: 'Alarm',
    open_battery: 'Bataryayı aç',
    set_status: 'Durum seç',
  },
  state: { sent: 'Gönderildi', confirmed: 'Onaylandı', failed: 'Başarısız' },
  run: {
    tally: {
      sent: '{{total}} bekliyor',
      confirmed: '{{total}} onaylandı',
      failed: '{{total}} başarısız',
    },
    ask: {
      unlock_one: '{{code}} kodlu aracın kilidi açılsın mı?',
      unlock: '{{count}} aracın kilidi açılsın mı?',
      alarm_one: '{{code}} kodlu aracın alarmı çalsın mı?',
      alarm: '{{count}} aracın alarmı çalsın mı?',
      open_battery_one: '{{code}} kodlu aracın batarya kapağı açılsın mı?',
      open_battery: '{{count}} aracın batarya kapağı açılsın mı?',
    },
    warning: {
      unlock: 'Kilidi açık aracı herkes sürüp götürebilir.',
      alarm: 'Ses yüksektir, çevrede uyuyanlar olabilir.',
      open_battery: 'Siz kapağı kapatana kadar bataryayı herkes alabilir.',
    },
    sending: 'Gönderiliyor',
    ofOne: '{{command}}: {{state}}',
    retry: 'Tekrar dene',
  },
};
