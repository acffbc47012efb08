import type { Translation } from '../translation';

export const route: Translation['route'] = {
  oneVehicle: 'Tek araca',
  progress: '{{name}} · {{done}}/{{total}} bitti',
  mapLabel: 'Rota haritası',
  planning: 'En iyi sıra bulunuyor',
  planAgain: 'Yeniden planla',
  end: {
    action: 'Rotayı bitir',
    title: 'Rota bitirilsin mi?',
    message: 'Kalan işler listenizde durur.',
    keep: 'Devam et',
  },

  totals: '{{distance}} · {{duration}}',
  stopsLeft: '{{count}} durak kaldı',
  afterwards: '{{stops}}, ardından {{more}} durak daha',
  estimated: 'tahmini',
  partlyEstimated: 'kısmen tahmini',
  estimatedHint: 'Kesikli çizgiler yolu izlemez, gerçek mesafe daha uzun olabilir.',
  travelBy: 'Ulaşım',
  mode: { van: 'Kamyonet', bicycle: 'Bisiklet', foot: 'Yaya' },

  nextStop: 'Sıradaki durak',
  nextStopIn: 'Sıradaki durak · {{way}}',
  stops: 'Duraklar',
  stop: 'Durak {{number}}: {{code}}',
  navigate: 'Yol tarifi',
  noMapsApp: 'Harita uygulaması açılamadı.',
  skip: 'Atla',
  skipped: {
    title: 'Atlananlar',
    notice: '{{code}} artık Atlananlar listesinde',
    putBack: 'Geri ekle',
    putBackOne: 'Geri ekle: {{code}}',
  },
  moveOn: 'Sıradaki durağa geç',
  openVehicle: 'Araç ayrıntıları',
  drag: 'Taşımak için sürükleyin: {{code}}',
  move: { first: 'Önce buraya git', up: 'Yukarı taşı', down: 'Aşağı taşı' },

  flag: {
    served: 'Gerek kalmadı',
    gone: 'Bölgelerinizden çıktı',
    rented: 'Kiralandı',
    moved: 'Yeri değişti',
  },
  flagged: '{{count}} durak değişti',

  empty: {
    title: 'Henüz rota yok',
    withTasks_one: '{{count}} açık göreviniz var. Rotasını çıkarın.',
    withTasks: '{{count}} açık göreviniz var. En hızlı sırayla dolaşın.',
    withoutTasks:
      'Bir paket açıp “Rota oluştur” düğmesine dokunun veya haritada en yakın aracı bulun.',
    throughTasks: 'Görevlerime rota oluştur',
    batches: 'Paketleri aç',
  },
  needsPosition: {
    title: 'Rota için konumunuz gerekir',
    message: 'Rota, bulunduğunuz yerden başlar.',
    locating: 'Konumunuz bulunuyor',
  },
  nowhere: {
    title: 'Gidilecek yer yok',
    message:
      'Şu an bu araçların hiçbirine gidilemiyor: işi bitmiş, sürüşte veya konumu bilinmiyor.',
  },
  finished: {
    title: 'Rota bitti',
    tally: '{{done}} tamamlandı, {{skipped}} atlandı.',
    waiting: '{{count}} durak daha bekliyor.',
    outOfReach: '{{count}} araç sürüşte veya konumu bilinmiyor.',
    next: 'Sonraki rotayı planla',
    resume: 'Rotaya dön',
  },
};
