import type { Translation } from '../translation';

export const staff: Translation['staff'] = {
  search: 'Ad, e-posta veya birim ara',
  invite: 'Davet et',
  name: 'Ad soyad',
  email: 'İş e-postası',
  role: 'Rol',
  units: 'Birimler',
  account: 'Hesap',
  noUnits: 'Birim yok',
  noUnitsWarning: 'Birimi olmayan kişi hiçbir aracı göremez.',
  roleHint: {
    operator: 'Birimlerinin araçları ve görevleriyle ilgilenir.',
    lead: 'Ayrıca iş dağıtır, birimlerini ve alt birimlerini yönetir.',
    admin: 'Her şeyi görür, personeli ve araçları yönetir.',
  },
  standing: { active: 'Aktif', onDuty: 'Mesaide', invited: 'Davet edildi', deactivated: 'Pasif' },
  sendInvitation: 'Davet gönder',
  invitationSent: 'Davet gönderildi',
  invitationFailed: 'Eklendi ama e-posta gönderilemedi',
  inviteAgain: 'Yeniden davet et',
  saved: 'Değişiklikler kaydedildi',
  deactivate: {
    action: 'Pasife al',
    question: '{{name}} pasife alınsın mı?',
    message: 'Oturumu hemen kapanır, açık işleri birime geri döner.',
    done: 'Hesap pasife alındı',
  },
  reactivate: {
    action: 'Aktif et',
    question: '{{name}} yeniden aktif edilsin mi?',
    message: 'Önceki geçiş anahtarlarıyla yeniden giriş yapabilir.',
    done: 'Hesap aktif edildi',
  },
  resetPasskeys: {
    action: 'Geçiş anahtarlarını sıfırla',
    question: '{{name}} için geçiş anahtarları sıfırlansın mı?',
    message: 'Tüm oturumları kapanır. E-postayla gelen kodla yeni bir geçiş anahtarı oluşturur.',
    done: 'Geçiş anahtarları sıfırlandı',
  },
};
