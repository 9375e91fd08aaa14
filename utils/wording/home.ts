export const homeWords = {
  salesToday: 'Sales today',
  saleCount: 'Sale count',
  lowStock: 'Low stock',
  debtsDue: 'Debts due',
  products: (count: number) => (count === 1 ? 'product' : 'products'),
  newSale: 'New Sale',
  week: 'Sales in the last 7 days',
  recent: 'Recent sales',
  seeAllSales: 'See all sales',
  noSales: 'No sales yet',
  noSalesHelp: 'Add your products, then tap New Sale.',
  low: (count: number) => `${count} low`,
  sales: (count: number) => (count === 1 ? 'sale today' : 'sales today'),

  undone: { voided: 'Voided', cancelled: 'Cancelled' } as Record<string, string>,
  onCredit: 'On credit',
};
