export interface RoutesTables {
  addresses: {
    lat: number;
    lon: number;
    name: string | null;
    street: string | null;
    housenumber: string | null;
    city: string | null;
    nameTerm: string;
    streetTerm: string;
    numberTerm: string;
    cityTerm: string;
  };
  addressTerms: { cityTerm: string; term: string };
}
