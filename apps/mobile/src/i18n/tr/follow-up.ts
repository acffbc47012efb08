import type { Translation } from '../translation';

export const followUp: Translation['followUp'] = {
  views: 'Takip edilecekler',
  view: { swaps: 'Değişim', out: 'Yolda', missing: 'Aranan' },
  field: {
    vehicle: 'Araç',
    vehicles: 'Araçlar',
    battery: 'Batarya',
    doneBy: 'Yapan',
    when: 'Zaman',
    proof: 'Doğrulama',
    holder: 'Kimde',
    duty: 'Mesai',
    since: 'Yüklenme',
    action: 'İşlem',
    state: 'Durum',
    lastSearch: 'Son arama',
  },
  swap: {
    title: 'Batarya değişimi',
    state: { verified: 'Doğrulandı', waiting: 'Sinyal bekleniyor', unverified: 'Doğrulanmadı' },
    rise: '{{from}} → {{to}}',
    noRise: 'Hâlâ {{level}}',
    noLevel: 'Seviye bildirilmedi',
    empty: {
      title: 'Henüz batarya değişimi yok',
      message: 'Batarya {{points}} puan yükselince şarj görevi burada doğrulanır.',
    },
  },
  out: {
    handOverFor: 'Yükünü devret: {{name}}',
    empty: {
      title: 'Tüm kamyonetler boş',
      message: 'Toplanan araçlar, okutulup indirilene kadar burada listelenir.',
    },
  },
  search: {
    missing: 'Kayıp',
    once: 'Bir kez bulunamadı',
    notFound: 'Bulunamadı',
    found: 'Buldum',
    byWhom: '{{name}} {{ago}} aradı',
    fromPin: 'İşaretinden {{distance}} uzakta',
    cannotFind: 'Aracı bulamıyorum',
    ask: '{{code}} bulunamıyor mu?',
    log: 'Aramayı kaydet',
    warning:
      'Ekip arkadaşlarınız nerede ve ne zaman aradığınızı görür. İki sonuçsuz aramadan sonra araç kayıp sayılır.',
    logged: 'Arama kaydedildi',
    empty: {
      title: 'Kayıp araç yok',
      message: 'Bulunamayan araçlar, ortaya çıkana kadar burada listelenir.',
    },
  },
  block: {
    confirmed: 'Kiralamaya kapalı',
    confirmedAgo: 'Kiralama platformu {{ago}} onayladı.',
    sending: 'Kapatma henüz onaylanmadı',
    sendingHint: 'Kiralama platformu bu durumu onaylayana kadar araç kiralanabilir.',
    failing: 'Araç hâlâ kiralanabilir',
    failingHint: 'Kiralama platformu kapatmayı onaylamadı. Onaylanana kadar yeniden gönderilir.',
  },
};
