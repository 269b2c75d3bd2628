import EditListing from "./EditListing";
import NewListing from "./NewListing";

export default function ListingForm({ route }) {
  const id = route.params?.id;
  return id ? <EditListing key={id} id={id} /> : <NewListing />;
}
