/** What can be done next with a traced unit, as a Screen's `secondary` and `primary`. */
export function nextStepsFor(unit, navigate) {
  const { serial, status, productId, storeId, warehouseId, customerId } = unit;
  const step = (label, screen, params) => ({
    label,
    onPress: () => navigate(screen, params),
  });
  const document = (label, start) =>
    step(label, 'DocumentEditor', {
      start: { lines: [{ productId, qty: 1, serials: [serial] }], ...start },
    });
  // A part goes wherever its bundle goes, but can be repaired alone.
  const isLoose = !unit.parentId;

  if (status === 'sold') {
    // The serial finds its own sale, even one of another store whose buyer is not shown.
    const customer = customerId
      ? { id: customerId, name: unit.customerName }
      : undefined;
    return {
      secondary:
        isLoose &&
        document('Take a return', {
          type: 'sale_return',
          party: customer,
          ...(customer && { storeId }),
        }),
      primary: step('Book a repair', 'JobForm', {
        type: 'repair',
        customer,
        serial,
      }),
    };
  }
  if (unit.reservationId)
    return {
      primary: step('Open its reservation', 'Document', {
        id: unit.reservationId,
      }),
    };
  if (status === 'in_stock' && warehouseId && isLoose)
    return {
      primary: document('Sell', { type: 'sale', storeId, warehouseId }),
    };
  return {};
}
