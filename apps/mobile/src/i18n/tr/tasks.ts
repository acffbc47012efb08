import type { Translation } from '../translation';

export const tasks: Translation['tasks'] = {
  type: {
    charge: 'Şarj',
    repair: 'Onarım',
    collect: 'Toplama',
    redeploy: 'Dağıtım',
    inspect: 'Kontrol',
  },
  status: {
    open: 'Açık',
    accepted: 'Üstlenildi',
    in_progress: 'Sürüyor',
    done: 'Tamamlandı',
    cancelled: 'İptal edildi',
  },
  step: { accepted: 'Üstlen', in_progress: 'Başla', done: 'Tamamla' },
  name: '{{type}} {{code}}',
  stepOn: '{{step}}: {{task}}',
  confirmDone: {
    title: '{{code}} bitti mi?',
    far: 'Araçtan {{distance}} uzaktasınız. Bu işlem geri alınamaz.',
    final: 'Bu işlem geri alınamaz.',
    action: 'Evet, bitti',
  },
  completed: 'Tamamlandı: {{task}}',

  views: 'Gösterilecek görevler',
  mine: 'Görevlerim',
  unit: 'Birim görevleri',
  doneToday: 'Bugün bitenler',
  field: {
    task: 'Görev',
    type: 'Yapılacak iş',
    vehicle: 'Araç',
    zone: 'Bölge',
    assignee: 'Sorumlu',
    due: 'Hedef saat',
    status: 'Durum',
    nextStep: 'Sıradaki adım',
  },
  truncated: 'İlk {{limit}} görev gösteriliyor. Kalanlar için bir bölge veya birim seçin.',
  empty: {
    mine: { title: 'Listeniz boş', message: 'Başlamak için biriminizden bir görev üstlenin.' },
    unit: {
      title: 'Açık görev yok',
      message: 'Ekip lideri yeni bir görev oluşturunca burada görünür.',
    },
    filtered: { title: 'Eşleşen görev yok', message: 'Başka bir bölge veya birim deneyin.' },
    done: {
      title: 'Bugün henüz biten görev yok',
      message: 'Tamamlanan görevler gece yarısına kadar burada listelenir.',
    },
    showUnit: 'Birim görevlerini gör',
  },

  assignee: {
    none: 'Atanmadı',
    noneHint: 'Birimdeki herkes üstlenebilir',
    search: 'Ekip arkadaşı ara',
    onDuty: 'Mesaide',
    offDuty: 'Mesai dışı',
    otherUnit: 'Başka birim',
    given: 'Atandı: {{name}}',
    released: 'Birime geri verildi',
  },
  due: {
    title: 'Hedef saat',
    none: 'Hedef saat yok',
    at: 'En geç {{time}}',
    overdue: '{{duration}} gecikti',
    overdueSince: 'Gecikti, hedef {{date}}',
    doneAt: 'Bitiş: {{time}}',
    today: 'Bugün',
    tomorrow: 'Yarın',
  },

  navigate: 'Yol tarifi',
  openBatch: 'Paketi aç',
  assign: 'Ata',
  reassign: 'Yeniden ata',
  leavesBatch: 'Paketin bir sorumlusu varsa araç o paketten çıkarılır.',
  cancel: {
    action: 'Görevi iptal et',
    title: 'Bu görev iptal edilsin mi?',
    message: 'Görev herkesin listesinden kalkar. Paketteyse araç atlanmış sayılır.',
    keep: 'Görev kalsın',
    done: 'Görev iptal edildi',
  },

  create: {
    title: 'Yeni görev',
    findVehicle: 'Araç kodu',
    noVehicle: 'Bölgelerinizde bu kodla bir araç yok.',
    changeVehicle: 'Başka araç seç',
    note: 'Not (isteğe bağlı)',
    collectHint:
      'Operatör, bir aracı yalnızca toplama paketindeyse toplandı olarak işaretleyebilir.',
    useBatch: 'Paket oluştur',
    save: 'Görevi oluştur',
    done: 'Görev oluşturuldu',
  },
  onVehicle: {
    title: 'Açık görevler',
    none: 'Açık görev yok.',
    unknown: 'Görevler henüz yüklenmedi.',
  },
};
