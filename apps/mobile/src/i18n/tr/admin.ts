import type { Translation } from '../translation';

export const admin: Translation['admin'] = {
  unanswered: 'Sunucu yanıt vermedi. Bağlantınızı kontrol edip tekrar deneyin.',
  notYourRole: 'Rolünüz buna yetkili değil',
  noMatch: { title: 'Sonuç yok', message: 'Yazımı kontrol edin veya aramayı temizleyin.' },

  setup: {
    title: 'Şehrinizi kurun',
    progress: '{{done}}/{{total}} adım tamam',
    next: 'Sıradaki: {{step}}',
    ready: 'Şehriniz ilk vardiyaya hazır.',
    openMap: 'Haritayı aç',
    unit: {
      title: 'Birim oluşturun',
      hint: 'Bir şehir, ilçe veya depo. Saat dilimi birime bağlıdır.',
    },
    zone: {
      title: 'Bölge çizin',
      hint: 'Ya da belediyenin dosyasını içe aktarın. Bölgedeki araçlar o bölgenin birimine aittir.',
    },
    vehicles: {
      title: 'Araçları kaydedin',
      hint: 'Etiketleri tek tek okutun veya bir tablo içe aktarın.',
    },
    telemetry: {
      title: 'IoT platformunuzu bağlayın',
      hint: 'İmzalı sinyalleri {{url}} adresine göndersin. İlk sinyalle bu adım tamamlanır.',
    },
    staff: {
      title: 'Ekibinizi davet edin',
      hint: 'Tek tek veya bir tablodan. Herkese e-posta gider.',
    },
  },

  audit: {
    empty: {
      title: 'Henüz değişiklik yok',
      message: 'Personel, birim, bölge ve araçlarda yapılan değişiklikler burada listelenir.',
    },
    when: 'Zaman',
    who: 'Kişi',
    what: 'İşlem',
    details: 'Ayrıntılar',
    commandLine: 'Komut satırı',
    fact: '{{field}}: {{value}}',
    change: '{{field}}: {{from}} → {{to}}',
    subjects: {
      staff: 'Personel',
      unit: 'Birimler',
      zone: 'Bölgeler',
      vehicle: 'Araçlar',
      model: 'Modeller',
    },
    subject: {
      staff: '{{name}}',
      unit: '{{name}} birimi',
      zone: '{{name}} bölgesi',
      vehicle: '{{name}} kodlu araç',
      model: '{{name}} modeli',
    },
    action: {
      created: '{{subject}} eklendi',
      changed: '{{subject}} güncellendi',
      removed: '{{subject}} kaldırıldı',
      passkeysReset: '{{subject}} için geçiş anahtarları sıfırlandı',
    },
    field: {
      active: 'Hesap',
      email: 'E-posta',
      fullRangeKm: 'Tam menzil (km)',
      iotDeviceId: 'Cihaz',
      model: 'Model',
      name: 'Ad',
      parentUnit: 'Üst birim',
      qrCode: 'Kod',
      role: 'Rol',
      shape: 'Şekil yeniden çizildi',
      timeZone: 'Saat dilimi',
      type: 'Tür',
      unit: 'Birim',
      units: 'Birimler',
    },
  },
};
