export const ROLE_LABELS = {
  hq: 'Headquarters',
  manager: 'Store manager',
  sales: 'Salesperson',
};

export const STAFF = ['hq', 'manager', 'sales'];
export const MANAGERS = ['hq', 'manager'];
export const HEADQUARTERS = ['hq'];

export const isHeadquarters = user => user.role === 'hq';
export const isManager = user => MANAGERS.includes(user.role);
export const seesCost = isManager;
