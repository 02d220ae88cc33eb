export function NextAppointmentCard() {
  return null;
}
