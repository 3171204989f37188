export { default } from '../../components/suppliers/SupplierList';
