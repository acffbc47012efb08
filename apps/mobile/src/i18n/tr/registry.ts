import type { Translation } from '../translation';

export const registry: Translation['registry'] = {
  tab: { vehicles: 'Araçlar', devices: 'Yeni cihazlar', models: 'Modeller' },
  register: 'Araç kaydet',
  registered: '{{code}} kaydedildi',
  search: 'Kod, cihaz veya model ara',
  empty: {
    title: 'Henüz araç yok',
    message: 'Etiketini okutup IoT cihazının kimliğini girerek bir araç kaydedin.',
  },
  code: 'Kod',
  codeHint: 'Aracın etiketinde yazar.',
  scanCode: 'Etiketi okut',
  device: 'Cihaz kimliği',
  deviceHint: 'IoT platformunuzun bildirdiğiyle birebir aynı olmalı.',
  scanDevice: 'Cihazın etiketini okut',
  type: 'Tür',
  model: 'Model',
  unit: 'Birim',
  homeUnit: 'Bağlı olduğu birim',
  noHomeUnitHint: 'Bir bölgeden sinyal verene kadar aracı yalnızca yöneticiler görür.',
  lastReport: 'Son sinyal',
  replaceHint: 'Etiketi veya cihazı değiştirmek için yenisini girin. Aracın geçmişi korunur.',
  saved: 'Araç güncellendi',
  retire: {
    action: 'Filodan çıkar',
    question: '{{code}} filodan çıkarılsın mı?',
    message:
      'Araç haritadan kalıcı olarak kalkar, açık görevleri iptal edilir. Kodu ve cihazı yeniden kullanılabilir.',
    done: '{{code}} filodan çıkarıldı',
  },
  devices: {
    about: 'Bu cihazlar sinyal veriyor ama hiçbir araca ait değil. Kaydetmek için birini açın.',
    firstHeard: 'İlk sinyal',
    empty: {
      title: 'Bilinmeyen cihaz yok',
      message: 'Aracı kaydedilmeden sinyal veren cihazlar burada listelenir.',
    },
  },
  models: {
    fullRange: 'Dolu bataryayla menzil',
    field: 'Dolu bataryayla menzil (km)',
    hint: 'Aracın menzili, bu değerle batarya seviyesinin çarpımıdır.',
    saved: 'Menzil kaydedildi',
    empty: { title: 'Henüz model yok', message: 'Her model, ilk aracıyla birlikte eklenir.' },
  },
};
