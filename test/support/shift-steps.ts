export async function goOnDuty({ api }, position) {
  await api.duty.set.mutate({ onDuty: true });
  await api.duty.sharePosition.mutate(position);
}
