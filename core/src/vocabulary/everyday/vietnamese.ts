export const vietnamese = {
  ingredients: `
    bột bún cam canh cải chanh chiết cốt củ dầu dấm gạo gia giấm gừng hạt hương khoai lá liệu men miến mía mỡ muối
    nếp nghệ nho nước ớt phở quả rau riềng rô sắn sả sen sốt thịt tiêu tinh trà trái tương xi xuất đạm đậu đường`,
  others: `
    ăn bảo béo biến bổ cao các chất chế chỉnh cho chống chua có của dày dùng dụng giống hàm hoặc hóa hỗn hợp khác
    khô không là làm lên liên lượng màu nam năng ngọt nguyên nhà nhiên nhũ nơi oxy ổn phần phẩm quản rang sấy sản
    sung sử tây tạo thành thêm thô thực tiệt tính tổng trắng trên trong tươi từ tự và vàng vật việt vị với xanh xay
    xốp xứ đen để điều định đỏ độ được`,
};
