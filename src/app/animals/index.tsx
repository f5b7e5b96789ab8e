export { AnimalListScreen as default } from "@/components/breeding/animal-list-screen";
