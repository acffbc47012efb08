import type { Translation } from '../translation';

export const rules: Translation['rules'] = {
  intro:
    'Bu kurallar her dakika birimin araçları için görev oluşturur. Kullanımda, sahadan çekilmiş, kayıp veya hiç sinyal vermemiş araçlar atlanır.',
  unit: 'Birim',
  noUnit: {
    title: 'Henüz birim yok',
    message: 'Kurallar bir birime aittir. Önce bir birim oluşturun veya birime katılın.',
  },
  on: 'Açık',
  off: 'Kapalı',
  name: {
    charge: 'Düşük batarya',
    repair: 'Ciddi arıza',
    collect: 'Bölge dışında',
    redeploy: 'Kullanılmıyor',
    inspect: 'Sinyal kesildi',
  },
  does: {
    charge: '%{{count}} altında şarj et',
    repair: 'Ciddi arıza kaydından sonra onar',
    collect: 'Bölge dışına bırakılınca topla',
    redeploy: '{{count}} gün hareketsiz kalınca yerini değiştir',
    inspect: '{{count}} saat sinyal gelmezse kontrol et',
  },
  threshold: {
    charge: 'Batarya sınırı (%)',
    redeploy: 'Hareketsiz gün',
    inspect: 'Sinyalsiz saat',
  },
  enabled: 'Görev oluştur',
  enabledHint: 'Kural kapatılınca, başlanmamış ve pakete alınmamış görevleri geri çekilir.',
  matches: '{{total}} araç eşleşiyor',
  counting: 'Araçlar sayılıyor',
  cannotCount: 'Araçlar şu an sayılamıyor.',
  makes_zero: 'Kaydedince şu an yeni görev oluşmaz.',
  makes: 'Kaydedince {{total}} yeni görev oluşur.',
  saved: 'Kural kaydedildi',

  selfClosed: {
    title: 'Kendiliğinden kapananlar',
    none: 'Kimse başlamadan nedeni ortadan kalkan görevler kapanır ve burada listelenir.',
  },
  reason: {
    charged: 'Batarya artık düşük değil',
    report_resolved: 'Arıza çözüldü',
    back_in_zone: 'Bölgeye döndü',
    moved: 'Yeri değişti',
    reporting_again: 'Yeniden sinyal veriyor',
    off_the_street: 'Sahadan çekildi',
    missing: 'Araç kayıp',
    rule_changed: 'Kural değiştirildi',
  },

  outage:
    'Hiçbir araçtan sinyal gelmiyor (son sinyal {{time}}). Konumlar eski, kurallar görev oluşturmuyor.',
};
